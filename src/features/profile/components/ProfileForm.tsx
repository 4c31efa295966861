import { GENRES, LIMITS, PROFILE_ROLES, SKILLS } from '@couplet/domain';
import { compact } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import {
  Button,
  Chip,
  ErrorText,
  FormScrollView,
  ListGroup,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { useIsOnline } from '@/lib/session';

import type { ProfileFormState } from '../hooks/useProfileForm';
import { ChipField } from './ChipField';
import { TagPicker } from './TagPicker';

interface ProfileFormProps {
  form: ProfileFormState;
  /** Scrolls above the fields. */
  header?: ReactNode;
  /** Scrolls below the fields. */
  children?: ReactNode;
}

export function ProfileForm({ form, header, children }: ProfileFormProps): ReactElement {
  const { t } = useTranslation(['profile', 'music', 'common']);
  const isOnline = useIsOnline();
  const { formik } = form;
  const { values, submitCount, isSubmitting } = formik;
  const errors = submitCount > 0 ? formik.errors : {};
  const displayNameRef = useRef<TextInput>(null);
  const handleRef = useRef<TextInput>(null);
  const bioRef = useRef<TextInput>(null);

  // The focus also scrolls the field into view.
  const focusFirstInvalidField = useEffectEvent(() => {
    const inputRefs = [
      errors.displayName && displayNameRef,
      errors.handle && handleRef,
      errors.bio && bioRef,
    ];
    compact(inputRefs)[0]?.current?.focus();
  });
  useEffect(() => {
    if (!isSubmitting) {
      focusFirstInvalidField();
    }
  }, [isSubmitting, submitCount]);

  const footer = (
    <>
      <ErrorText message={form.saveError} />
      {!isOnline && (
        <Text variant="small" tone="warning" align="center">
          {t('common:needsConnection')}
        </Text>
      )}
      <Button
        label={t('submit')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={() => formik.handleSubmit()}
      />
    </>
  );

  return (
    <FormScrollView footer={footer}>
      {header}
      <TextField
        ref={displayNameRef}
        label={t('displayName')}
        hint={t('displayNameHint')}
        value={values.displayName}
        error={errors.displayName}
        characterLimit={LIMITS.displayNameLength}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.changeDisplayName}
        onSubmitEditing={() => handleRef.current?.focus()}
      />
      <TextField
        ref={handleRef}
        label={t('handle')}
        hint={t('handleHint')}
        prefix="@"
        value={values.handle}
        error={errors.handle}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={formik.handleChange('handle')}
      />
      <ChipField label={t('role')}>
        {PROFILE_ROLES.map((role) => (
          <Chip
            key={role}
            role="radio"
            label={t(`roles.${role}`)}
            isSelected={values.role === role}
            onPress={() => formik.setFieldValue('role', role)}
          />
        ))}
      </ChipField>
      <TagPicker
        label={t('genres')}
        tags={GENRES}
        selectedTags={values.genres}
        limit={LIMITS.profileGenreCount}
        getTagLabel={(genre) => t(`music:genres.${genre}`)}
        onChange={(genres) => formik.setFieldValue('genres', genres)}
      />
      <TagPicker
        label={t('skills')}
        tags={SKILLS}
        selectedTags={values.skills}
        limit={LIMITS.profileSkillCount}
        getTagLabel={(skill) => t(`music:skills.${skill}`)}
        onChange={(skills) => formik.setFieldValue('skills', skills)}
      />
      <TextField
        ref={bioRef}
        label={t('bio')}
        placeholder={t('bioPlaceholder')}
        multiline
        value={values.bio}
        error={errors.bio}
        characterLimit={LIMITS.bioLength}
        onChangeText={formik.handleChange('bio')}
      />
      <ListGroup>
        <SwitchRow
          title={t('searchable')}
          subtitle={t('searchableHint')}
          value={values.searchable}
          onValueChange={(searchable) => formik.setFieldValue('searchable', searchable)}
        />
      </ListGroup>
      {children}
    </FormScrollView>
  );
}
