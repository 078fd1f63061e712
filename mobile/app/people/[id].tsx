import { useLocalSearchParams } from 'expo-router';
import { PersonScreen } from '@/components/profile/ProfileScreens';

export default function PersonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen id={id} />;
}
