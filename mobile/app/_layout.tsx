import '../global.css';
import { GatedStack } from '@/components/navigation/GatedStack';
import { RootProviders } from '@/providers/RootProviders';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout() {
  return (
    <RootProviders>
      <GatedStack />
    </RootProviders>
  );
}
