import { useLocalSearchParams } from 'expo-router';
import { CalendarScreen } from '@/components/calendar/CalendarScreen';

export default function CalendarRoute() {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return <CalendarScreen linkedMonth={month} />;
}
