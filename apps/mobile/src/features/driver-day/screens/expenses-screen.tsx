import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { MonthStepper } from "@/components/period";
import { Row, Screen } from "@/components/ui";
import { CashList } from "../expenses/cash-list";
import { NewExpenseButton } from "../expenses/new-expense-button";
import { useMonthCash } from "../hooks/use-month-cash";
import { useMonthParam } from "../hooks/use-month-param";
import { OutboxBanner } from "../outbox/outbox-banner";

type Props = { month?: string };

export function ExpensesScreen({ month }: Props): ReactNode {
  const { t } = useTranslation();
  const [period, setMonth] = useMonthParam(month);
  const query = useMonthCash(period);
  return (
    <Screen hasOwnScroll title={t("driverDay.expenses")} actions={<NewExpenseButton />}>
      {query.data && <OutboxBanner query={query} />}
      <Row>
        <MonthStepper month={period.from} onChange={setMonth} />
      </Row>
      {query.data ? <CashList cash={query.data} /> : <QueryBoundary query={query}>{() => null}</QueryBoundary>}
    </Screen>
  );
}
