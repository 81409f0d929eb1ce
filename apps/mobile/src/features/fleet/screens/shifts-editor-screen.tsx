import { driverEndpoints, type Driver } from "@traslia/shared/contract/drivers";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormScreen, useRecordForm } from "@/components/form";
import { TimeField } from "@/components/form/time-field";
import { createRecordScreen, useCloseAfterSave } from "@/components/records";
import { Button, Card, Column, joinParts, Notice, Row, Text } from "@/components/ui";
import { useWeekdays } from "@/hooks/use-weekdays";
import { AddButton } from "../components/add-button";

const DEFAULT_HOURS = { startTime: "08:00", endTime: "16:00" };

const schema = driverEndpoints.update.body.pick({ shifts: true });

type Props = { record: Driver | undefined };

function ShiftsEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const weekdays = useWeekdays();
  const form = useRecordForm({ endpoints: driverEndpoints, schema, record, onSuccess: useCloseAfterSave() });
  const { control } = form;
  const { fields: shifts, append, remove } = useFieldArray({ control, name: "shifts" });

  // A new shift repeats the hours of the last one, so a regular week takes one press per day.
  const addShift = (weekday: number): void =>
    append({ ...(form.getValues("shifts")?.at(-1) ?? DEFAULT_HOURS), weekday }, { shouldFocus: false });

  return (
    <FormScreen form={form} title={t("availability.shifts")} subtitle={record?.name}>
      <Notice tone="neutral" message={t("availability.shiftsHint")} />
      {weekdays.map(({ weekday, name }) => (
        <Card
          key={weekday}
          title={name}
          accessory={
            <AddButton label={joinParts(t("availability.addShift"), name)} onPress={() => addShift(weekday)} />
          }
        >
          {shifts.every((shift) => shift.weekday !== weekday) && (
            <Text variant="detail">{t(shifts.length > 0 ? "availability.restDay" : "availability.allDay")}</Text>
          )}
          {shifts.map(
            (shift, index) =>
              shift.weekday === weekday && (
                <Row key={shift.id} role="group" aria-label={name} style={styles.shift}>
                  {(["startTime", "endTime"] as const).map((field) => (
                    <Column key={field} isFlexible>
                      <TimeField
                        control={control}
                        name={`shifts.${index}.${field}`}
                        label={t(`availability.${field}`)}
                      />
                    </Column>
                  ))}
                  <Button
                    isIconOnly
                    variant="plain"
                    icon="trash-outline"
                    label={t("availability.removeShift")}
                    onPress={() => remove(index)}
                  />
                </Row>
              ),
          )}
        </Card>
      ))}
    </FormScreen>
  );
}

export const ShiftsEditorScreen = createRecordScreen(driverEndpoints.get, ShiftsEditor);

const styles = StyleSheet.create({
  shift: { alignItems: "flex-end" },
});
