import { useLocalSearchParams } from 'expo-router';
import { PicturesScreen } from '@/components/show/PicturesScreen';
import { ShowLoader } from '@/components/show/ShowLoader';

export default function PicturesRoute() {
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  return <ShowLoader id={id}>{(show) => <PicturesScreen show={show} first={Number(at)} />}</ShowLoader>;
}
