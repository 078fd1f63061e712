export { WelcomeScreen as default } from '@/components/places/WelcomeScreen';
