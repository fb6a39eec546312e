import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { TextInput } from '@/components/ui/text-input';
import { describeImportProblem } from '@/domain/capture';
import { playFailureHaptic } from '@/libs/haptics';
import type { PickedFile } from '@/services/capture';
import type { CaptureSession, CaptureState } from '@/services/capture-session';

function PasswordCard({
  session,
  file,
}: {
  session: CaptureSession;
  file: PickedFile;
}): ReactElement {
  const [password, setPassword] = useState('');
  const [status, setStatus] = useState<'editing' | 'unlocking' | 'refused'>('editing');

  async function unlockPdf(): Promise<void> {
    if (status === 'unlocking') return;
    setStatus('unlocking');
    if (await session.unlockPdf(file, password)) return;
    playFailureHaptic();
    setStatus('refused');
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="lock-closed"
          tone="warning"
          title="This PDF has a password"
          subtitle={file.name}
        />
      </ListCard>
      <Field
        label="PDF password"
        hint="It’s often a birth date or member ID. Evenbill doesn’t keep it."
        error={status === 'refused' ? 'That password didn’t open the file' : undefined}
      >
        <TextInput
          label="PDF password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          hasError={status === 'refused'}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={unlockPdf}
        />
      </Field>
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label="Skip file"
          onPress={() => session.skipLockedPdf(file)}
        />
        <Button fill label="Unlock" isLoading={status === 'unlocking'} onPress={unlockPdf} />
      </Row>
    </>
  );
}

type Props = { session: CaptureSession; state: CaptureState };

/** What the latest import could not add, and the first PDF that waits for its password. */
export function ImportProblems({ session, state }: Props): ReactElement {
  const [lockedFile] = state.lockedFiles;
  return (
    <>
      {state.problems.map((problem, index) => (
        <Notice
          key={index}
          {...describeImportProblem(problem)}
          action={{ label: 'Dismiss', onPress: () => session.dismissProblem(problem) }}
        />
      ))}
      {lockedFile && <PasswordCard key={lockedFile.uri} session={session} file={lockedFile} />}
    </>
  );
}
