import { useLocalSearchParams } from 'expo-router';
import { AttendeesScreen } from '@/components/show/AttendeesScreen';
import { ShowLoader } from '@/components/show/ShowLoader';

export default function AttendeesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShowLoader id={id}>{(show) => <AttendeesScreen show={show} />}</ShowLoader>;
}
