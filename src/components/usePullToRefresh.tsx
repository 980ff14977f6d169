import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { checkConnection, useOnline } from '../api/connection';
import type { Reading } from '../api/reads';
import { colors } from '../theme';

/** A scroll view's `refreshControl`. It spins for a pull, and not for reads in the background. */
export function usePullToRefresh(reading?: Reading) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();

  async function refresh() {
    setPulled(true);
    await (online ? reading?.refetch() : checkConnection());
    setPulled(false);
  }

  return (
    reading && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={refresh}
        colors={[colors.brand]}
        tintColor={colors.brand}
      />
    )
  );
}
