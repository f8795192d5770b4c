export const NativeDateTimePicker = (): null => null;
