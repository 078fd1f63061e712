export { RequestsScreen as default } from '@/components/calendar/RequestsScreen';
