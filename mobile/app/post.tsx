import { dayField } from '@contract/fields';
import { useLocalSearchParams } from 'expo-router';
import { PostScreen } from '@/components/post/PostScreen';

export default function PostRoute() {
  const { night, from } = useLocalSearchParams<{ night?: string; from?: string }>();
  return <PostScreen key={from ?? night} night={dayField.safeParse(night).data} fromId={from} />;
}
