import { useLocalSearchParams } from 'expo-router';
import { EditShowScreen } from '@/components/post/EditShowScreen';

export default function EditShowRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditShowScreen id={id} />;
}
