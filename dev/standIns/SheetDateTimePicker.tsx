export const SheetDateTimePicker = (): null => null;
