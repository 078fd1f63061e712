interface WeekInfo {
  firstDay: number;
}

/** expo-localization reads only `weekInfo`, which newer browsers have replaced with a method. Sunday is their 7. */
export function firstWeekday(): number {
  const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(
    navigator.language,
  );
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;
}
