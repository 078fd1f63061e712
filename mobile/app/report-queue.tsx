export { ReportQueueScreen as default } from '@/components/reports/ReportQueueScreen';
