import type { ScheduleForm } from "@/schedule/schedule-form";
import type { ScheduleErrors } from "@/schedule/validate-schedule";

export type ScheduleFieldsProps = {
  form: ScheduleForm;
  errors: ScheduleErrors;
  onChange(changes: Partial<ScheduleForm>): void;
};
