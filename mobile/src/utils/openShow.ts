import { router } from 'expo-router';

export const openShow = (id: string): void => router.navigate(`/show/${id}`);
