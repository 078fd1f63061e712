import { useLocalSearchParams } from 'expo-router';
import { ShowDetailScreen } from '@/components/show/ShowDetailScreen';
import { ShowLoader } from '@/components/show/ShowLoader';

export default function ShowDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShowLoader id={id}>{(show) => <ShowDetailScreen show={show} key={id} />}</ShowLoader>;
}
