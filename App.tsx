import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/base';
import { RecoveryBoundary } from './src/components/status/RecoveryBoundary';
import { PlatformContext } from './src/hooks/usePlatform';
import { SessionContext } from './src/hooks/useSession';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { PlatformAdapters } from './src/platform/PlatformAdapters';
import { createSessionService } from './src/services/session/createSessionService';

interface AppProps {
  platformAdapters: PlatformAdapters;
}

export default function App({ platformAdapters }: AppProps): React.JSX.Element {
  const [session] = useState(() => createSessionService(platformAdapters));
  const DatePickerHost = platformAdapters.datePicker.Host;

  useEffect(() => {
    void session.restoreSession();
    return () => session.dispose();
  }, [session]);

  return (
    <SafeAreaProvider>
      <StatusBar barStyle="dark-content" />
      <PlatformContext value={platformAdapters}>
        <SessionContext value={session}>
          <RecoveryBoundary>
            <SessionRouter />
          </RecoveryBoundary>
          {DatePickerHost && <DatePickerHost />}
        </SessionContext>
      </PlatformContext>
      <ToastHost />
    </SafeAreaProvider>
  );
}
