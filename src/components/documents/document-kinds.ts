import type { IconName } from '@/components/ui/icon';
import type { Option } from '@/components/ui/options';
import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/document';
import type { Tone } from '@/libs/theme';

type KindStyle = {
  shortLabel: string;
  /** With its article, for use in a sentence. */
  noun: string;
  icon: IconName;
  tone: Tone;
};

export const KIND_STYLES: Record<DocumentKind, KindStyle> = {
  eob: { shortLabel: 'EOB', noun: 'an explanation of benefits', icon: 'reader', tone: 'blue' },
  bill: { shortLabel: 'Bill', noun: 'a bill', icon: 'receipt', tone: 'primary' },
  denial: { shortLabel: 'Denial', noun: 'a denial letter', icon: 'document-text', tone: 'warning' },
  sbc: {
    shortLabel: 'Benefits',
    noun: 'a summary of benefits',
    icon: 'shield-checkmark',
    tone: 'violet',
  },
};

export const KIND_OPTIONS: Option<DocumentKind>[] = DOCUMENT_KINDS.map((value) => ({
  value,
  label: KIND_STYLES[value].shortLabel,
}));
