import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {exportContent} from '../../api/downloads';
import type {ContentResponse} from '../../api/generated';
import {useServices} from '../../context/ServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ContentRow} from './ContentRow';

interface FileRowProps {
  content: ContentResponse;
  hasAccess: boolean;
  onPressLocked: () => void;
}

export function FileRow({content, hasAccess, onPressLocked}: FileRowProps) {
  const {exportFile} = useServices();
  const isOnline = useIsOnline();
  const [fraction, setFraction] = useState(0);
  const downloadMutation = useMutation({
    onMutate: () => setFraction(0),
    mutationFn: () => exportContent(exportFile, content, setFraction),
  });

  return (
    <ContentRow
      content={content}
      hasAccess={hasAccess}
      downloadFraction={downloadMutation.isPending ? fraction : undefined}
      disabled={!isOnline || downloadMutation.isPending}
      onPress={() => (hasAccess || content.isPreview ? downloadMutation.mutate() : onPressLocked())}
    />
  );
}
