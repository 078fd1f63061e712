export { BringScreen as default } from '@/components/imports/BringScreen';
