import { creditDetailsSchema, type CreditDetails } from '@couplet/domain';
import { useFormik } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/navigation';
import {
  Button,
  CardListSkeleton,
  FormScrollView,
  LoadableView,
  navigateBack,
  Screen,
  ScreenHeader,
  showToast,
  Text,
  TextField,
} from '@/components/ui';
import { validateForm } from '@/lib/forms';
import { useSession } from '@/lib/session';

import { useCreditDetails } from '../hooks/useSplitData';
import { saveCreditDetails } from '../services/creditDetails';
import { ProField } from './ProField';

function CreditDetailsForm({
  initialValues,
}: {
  initialValues: CreditDetails;
}): ReactElement {
  const { t } = useTranslation(['splits', 'common']);
  const session = useSession();
  const [isSaved, setIsSaved] = useState(false);
  const formik = useFormik({
    initialValues,
    validate: (values) =>
      validateForm(creditDetailsSchema, values, { ipiNumber: t('credit.invalidIpi') }),
    onSubmit: (values) => {
      saveCreditDetails(session, creditDetailsSchema.cast(values));
      setIsSaved(true);
    },
  });
  const { values, errors, touched, handleChange } = formik;

  // Leaves from an effect, because the guard must see `isSaved` first.
  useEffect(() => {
    if (isSaved) {
      showToast({ message: t('credit.saved'), tone: 'success' });
      navigateBack();
    }
  }, [isSaved, t]);

  return (
    <>
      <FormScrollView
        footer={
          <Button
            label={t('common:actions.save')}
            onPress={() => formik.handleSubmit()}
          />
        }
      >
        <Text tone="secondary">{t('credit.intro')}</Text>
        <TextField
          label={t('credit.legalName')}
          value={values.legalName}
          error={errors.legalName}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={handleChange('legalName')}
        />
        <ProField
          value={values.proName}
          error={errors.proName}
          onChange={handleChange('proName')}
        />
        <TextField
          label={t('credit.ipiNumber')}
          value={values.ipiNumber}
          hint={t('credit.ipiHint')}
          error={touched.ipiNumber ? errors.ipiNumber : undefined}
          inputMode="numeric"
          onChangeText={handleChange('ipiNumber')}
          onBlur={() => void formik.setFieldTouched('ipiNumber')}
        />
        <TextField
          label={t('credit.publisher')}
          value={values.publisher}
          hint={t('credit.publisherHint')}
          error={errors.publisher}
          autoCapitalize="words"
          onChangeText={handleChange('publisher')}
        />
      </FormScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={formik.dirty && !isSaved}
        onDiscard={() => formik.resetForm()}
      />
    </>
  );
}

export function CreditDetailsScreen(): ReactElement {
  const { t } = useTranslation('splits');
  const details = useCreditDetails();
  return (
    <Screen>
      <ScreenHeader title={t('credit.title')} />
      <LoadableView
        loadable={details}
        skeleton={<CardListSkeleton cardCount={4} cardHeight={76} />}
      >
        {(data) => <CreditDetailsForm initialValues={data} />}
      </LoadableView>
    </Screen>
  );
}
