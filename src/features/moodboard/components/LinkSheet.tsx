import { LIMITS, linkTitleSchema, linkUrlSchema, type MoodItem } from '@couplet/domain';
import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { Button, Sheet, TextField, type SheetControlProps } from '@/components/ui';
import { validateForm } from '@/lib/forms';

const LINK_FORM_SCHEMA = object({ url: linkUrlSchema, title: linkTitleSchema });

interface LinkSheetProps extends SheetControlProps {
  /** `null` adds a new link. */
  item: MoodItem | null;
  onSave: (link: { url: string; text: string | null }) => void;
}

/** A new link's unsaved text stays across a dismissal. */
export function LinkSheet({ item, onSave, ...sheetProps }: LinkSheetProps): ReactElement {
  const { t } = useTranslation(['moodboard', 'common']);
  const urlInputRef = useRef<TextInput>(null);
  const titleInputRef = useRef<TextInput>(null);
  const form = useFormik({
    enableReinitialize: true,
    initialValues: { url: item?.url ?? '', title: item?.text ?? '' },
    validate: (values) =>
      validateForm(LINK_FORM_SCHEMA, values, { url: t('link.invalid') }),
    onSubmit: (values, { resetForm }) => {
      const { url, title } = LINK_FORM_SCHEMA.cast(values);
      onSave({ url, text: title || null });
      sheetProps.onClose();
      resetForm();
    },
  });
  const submit = (): void => void form.submitForm();

  return (
    <Sheet
      {...sheetProps}
      title={t(item ? 'link.editTitle' : 'link.addTitle')}
      onPresented={() => urlInputRef.current?.focus()}
      footer={
        <Button
          label={t(item ? 'common:actions.save' : 'add.submit')}
          isDisabled={form.isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField
        ref={urlInputRef}
        label={t('link.url')}
        placeholder={t('link.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={form.values.url}
        error={form.submitCount > 0 ? form.errors.url : undefined}
        onChangeText={form.handleChange('url')}
        onSubmitEditing={() => titleInputRef.current?.focus()}
      />
      <TextField
        ref={titleInputRef}
        label={t('link.title')}
        placeholder={t('link.titlePlaceholder')}
        returnKeyType="done"
        characterLimit={LIMITS.titleLength}
        value={form.values.title}
        error={form.errors.title}
        onChangeText={form.handleChange('title')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
