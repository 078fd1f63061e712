import { useLocalSearchParams } from 'expo-router';
import { PreviewScreen } from '@/components/imports/PreviewScreen';

export default function PreviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviewScreen id={id} />;
}
