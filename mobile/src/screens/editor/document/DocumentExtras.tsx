import {createFreeTextLine} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Notice, Section} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useCanEditLines, useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useOpenDialog} from '../dialogs/dialogRequest.ts';

/** What follows the lines: the notes, and the buttons for notes and free-text lines. */
export function DocumentExtras(): ReactNode {
  const {t} = useTranslation('editor');
  const {defaultVat} = useWorkspace().company;
  const openDialog = useOpenDialog();
  const canEditLines = useCanEditLines();
  const notes = useEditorState(state => state.content.notes);
  return (
    <Section>
      {notes !== null && <Notice tone="neutral" icon="note-text-outline" message={notes} />}
      <ButtonRow>
        {canEditLines && (
          <Button
            variant="outlined"
            icon="plus"
            label={t('line.freeText')}
            onPress={() => openDialog({name: 'line', line: createFreeTextLine(defaultVat)})}
          />
        )}
        <Button
          variant="outlined"
          icon="note-edit-outline"
          label={t('notes.title')}
          onPress={() => openDialog({name: 'notes'})}
        />
      </ButtonRow>
    </Section>
  );
}
