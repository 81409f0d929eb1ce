import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import { isBlockingIssue } from "@traslia/shared/domain/assignment/check-assignment";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Row, Text } from "@/components/ui";
import { getIssueLabel, getIssueMessage } from "@/features/assignment";
import { useFormatter } from "@/services/i18n/use-formatter";
import { radii, sizes, spacing, tones } from "@/theme/tokens";
import { LABEL_WIDTH } from "./timeline-layout";

type Props = { issue: AssignmentIssue; top: number };

/** A block or an absence that holds all day. It spans the visible part of its row. */
export function TimelineNotice({ issue, top }: Props): ReactNode {
  const formatter = useFormatter();
  const isBlocking = isBlockingIssue(issue);
  const { text, fill, border } = isBlocking ? tones.error : tones.neutral;
  return (
    <Row style={[styles.notice, { top, backgroundColor: fill, borderColor: isBlocking ? text : border }]}>
      <Icon name={isBlocking ? "alert-circle" : "sunny-outline"} size={16} color={text} />
      <Text variant="label" color={text} numberOfLines={1}>
        {(isBlocking ? getIssueMessage : getIssueLabel)(issue, formatter)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: "absolute",
    left: LABEL_WIDTH + spacing.xs,
    right: spacing.md,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
    pointerEvents: "none",
  },
});
