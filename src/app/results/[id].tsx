import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecord } from '@/components/ui/missing-record';
import { useResult } from '@/hooks/results';
import { TOOLS } from '@/tools/registry';

export default function ResultRoute(): ReactElement {
  const result = useResult(useLocalSearchParams<{ id: string }>().id);
  if (!result) return <MissingRecord noun="result" />;
  const { ResultScreen } = TOOLS[result.tool];
  return <ResultScreen key={result.id} result={result} />;
}
