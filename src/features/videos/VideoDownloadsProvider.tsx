import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { refreshTables, useDatabase } from '@/database/hooks';
import { useServices } from '@/services/services';

import { createDownloadManager, type DownloadManager } from './downloadManager';

const DownloadManagerContext = createContext<DownloadManager | null>(null);

export function useDownloadManager(): DownloadManager {
  const manager = use(DownloadManagerContext);
  if (!manager) throw new Error('useDownloadManager was called outside VideoDownloadsProvider');
  return manager;
}

/** Belongs above the navigator, so that a download outlives the screen that started it. */
export function VideoDownloadsProvider({ children }: { children: ReactNode }) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { videoStorage, videoHost } = useServices();
  const [manager] = useState(() =>
    createDownloadManager({
      database,
      storage: videoStorage,
      host: videoHost,
      onDownloadsChange: () => refreshTables(queryClient, ['video_downloads']),
    })
  );

  useEffect(() => {
    // A failure only leaves files behind, and the next launch tries again.
    manager.deleteOrphans().catch(console.warn);
  }, [manager]);

  return <DownloadManagerContext value={manager}>{children}</DownloadManagerContext>;
}
