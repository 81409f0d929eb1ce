import type { FlashListRef } from "@shopify/flash-list";
import type { Service } from "@traslia/shared/contract/services";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import { useCallback, useRef, useState, type ReactNode } from "react";
import { CardList } from "@/components/ui/card-list";
import { DropRegion, type DayPlan } from "@/features/assignment";
import { ServiceCard } from "./service-card";
import { UnassignedServiceCard } from "./unassigned-service-card";

type Props = { plan: DayPlan };

/** Services in order of start, opening at the first unfinished one. One unassigned service shows its candidates. */
export function ServiceCardList({ plan: { services, context } }: Props): ReactNode {
  const listRef = useRef<FlashListRef<Service>>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const [initialIndex] = useState(() => services.findIndex(({ state }) => !isFinishedState(state)));
  const drafts = services.filter(({ state }) => state === "draft");
  const expandedService = drafts.find(({ id }) => id === selectedId) ?? drafts[0];

  const scrollBy = useCallback(
    (offset: number) =>
      listRef.current?.scrollToOffset({
        offset: listRef.current.getAbsoluteLastScrollOffset() + offset,
        animated: false,
      }),
    [],
  );

  return (
    <DropRegion scrollBy={scrollBy}>
      <CardList
        ref={listRef}
        items={services}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        getItemType={(service) => (service === expandedService ? "expanded" : "collapsed")}
        renderCard={(service) =>
          service === expandedService ? (
            <UnassignedServiceCard service={service} context={context} />
          ) : (
            <ServiceCard
              service={service}
              context={context}
              onExpand={service.state === "draft" ? setSelectedId : undefined}
            />
          )
        }
      />
    </DropRegion>
  );
}
