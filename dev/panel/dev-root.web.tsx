import { type CSSProperties, lazy, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { Shell } from '@/app/shell';
import { ThemeProvider, useTheme, useThemeChoice } from '@/contexts/theme';
import { DevApp } from '../client/dev-app';
import { useDevState } from '../client/dev-state';

const DevPanel = lazy(async () => ({ default: (await import('./dev-panel')).DevPanel }));
const CosmeticsPage = lazy(async () => ({
  default: (await import('../cosmetics/cosmetics-page')).CosmeticsPage,
}));

const FRAMED = window.self !== window.top;
const WIDE = !FRAMED && window.innerWidth >= 820;
const OPENED_AT = new URL(window.location.href);

/** The frame and the page around it are two copies of this app, which share state through storage. */
async function joinState(): Promise<void> {
  window.addEventListener(
    'storage',
    () => void Promise.all([useDevState.persist.rehydrate(), useThemeChoice.persist.rehydrate()]),
  );
  await useDevState.persist.rehydrate();
  const { searchParams } = OPENED_AT;
  if (searchParams.has('location'))
    useDevState.setState({ deviceLocation: searchParams.get('location') === 'device' });
  if (searchParams.has('panel')) useDevState.setState({ panelHidden: searchParams.get('panel') === 'off' });
  // The address changes just after the navigation state does.
  if (FRAMED)
    navigationRef.addListener('state', () =>
      setTimeout(() => window.parent.history.replaceState(null, '', window.location.href), 100),
    );
}

/** In a frame, the app's window really is the size of a phone. */
function Desk(): ReactNode {
  return (
    <View style={[styles.desk, { backgroundColor: useTheme().colors.surface }]}>
      <iframe title="Highground" src={OPENED_AT.href} allow="geolocation; clipboard-write" style={PHONE} />
      <View style={styles.side}>
        <DevPanel />
      </View>
    </View>
  );
}

function Handheld(): ReactNode {
  const [open, setOpen] = useState(false);
  const hidden = useDevState((state) => state.panelHidden) || FRAMED;
  return (
    <ThemeProvider>
      <View style={styles.fill}>
        <DevApp />
        {!hidden && (
          <button style={STRIP} onClick={() => setOpen(true)}>
            Dev panel
          </button>
        )}
        {open && (
          <View style={StyleSheet.absoluteFill}>
            <DevPanel onClose={() => setOpen(false)} />
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

export function DevRoot(): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void joinState().then(() => setReady(true));
  }, []);
  if (!ready) return null;
  const page = OPENED_AT.searchParams.get('cosmetics');
  if (page !== null) return <CosmeticsPage page={page} />;
  return WIDE ? (
    <Shell>
      <Desk />
    </Shell>
  ) : (
    <Handheld />
  );
}

const PHONE: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 40px)',
  border: '8px solid #27272A',
  borderRadius: 36,
  boxShadow: '0 24px 64px #0003',
};
const STRIP: CSSProperties = {
  height: 24,
  border: 0,
  background: '#27272A',
  color: '#FFFFFF',
  fontSize: 11,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
  side: { width: 380, maxHeight: '100%' },
});
