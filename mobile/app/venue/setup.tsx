export { VenueSetupScreen as default } from '@/components/calendar/VenueSetupScreen';
