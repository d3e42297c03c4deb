import { RecoilRoot } from 'recoil';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider, CrashBoundary, ToastHost } from './src/components/ui';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionGate } from './src/navigation/SessionGate';
import type { Services } from './src/services/services';
import { ThemedRoot } from './src/theme/ThemedRoot';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <RecoilRoot>
        <SafeAreaProvider>
          <ThemedRoot>
            <CrashBoundary>
              <ConfirmProvider>
                <SessionGate />
              </ConfirmProvider>
            </CrashBoundary>
            <ToastHost />
          </ThemedRoot>
        </SafeAreaProvider>
      </RecoilRoot>
    </ServicesContext>
  );
}
