import { useCallback, useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, Screen } from "@/components/ui";
import { NewServiceButton } from "@/features/services";
import { useToday } from "@/hooks/use-now";
import { useSetParams } from "@/navigation/use-set-params";
import { useScreenFrame } from "@/theme/screen-frame";
import { agendaParamsSchema, type AgendaParams } from "../agenda-params";
import { DayAgenda } from "../components/day-agenda";
import { PeriodControls } from "../components/period-controls";
import { ToolButtons } from "../components/tool-buttons";
import { WeekAgenda } from "../components/week-agenda";
import { WeekStrip } from "../components/week-strip";

export function AgendaScreen(params: AgendaParams): ReactNode {
  const { t } = useTranslation();
  const updateSelection = useSetParams<AgendaParams>();
  const { isWide } = useScreenFrame();
  const today = useToday();
  const { date = today, ...options } = agendaParamsSchema.parse(params);
  const selection = { ...options, date };
  const renderedRange = useDeferredValue(selection.range);
  const selectDate = useCallback((selectedDate: string) => updateSelection({ date: selectedDate }), [updateSelection]);

  const periodControls = <PeriodControls selection={selection} onChange={updateSelection} />;

  return (
    <Screen
      hasOwnScroll
      title={t("agenda.title")}
      actions={
        <>
          {date !== today && <Button label={t("common.today")} onPress={() => updateSelection({ date: undefined })} />}
          {isWide && periodControls}
          <ToolButtons date={date} />
          <NewServiceButton date={date} isIconOnly={!isWide} />
        </>
      }
    >
      {!isWide && <Row isWrapping>{periodControls}</Row>}
      {renderedRange === "day" ? (
        <>
          {!isWide && <WeekStrip date={date} onSelect={selectDate} />}
          <DayAgenda selection={selection} onChange={updateSelection} />
        </>
      ) : (
        <WeekAgenda date={date} onSelectDay={(selectedDate) => updateSelection({ date: selectedDate, range: "day" })} />
      )}
    </Screen>
  );
}
