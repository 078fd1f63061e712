import { useLocalSearchParams } from 'expo-router';
import { TicketsScreen } from '@/components/show/TicketsScreen';
import { ShowLoader } from '@/components/show/ShowLoader';

export default function TicketsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShowLoader id={id}>{(show) => <TicketsScreen show={show} />}</ShowLoader>;
}
