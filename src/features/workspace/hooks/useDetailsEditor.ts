import type { Project } from '@couplet/domain';
import { useFormik, type FormikProps } from 'formik';
import { useState } from 'react';

import { updateProjectDetails } from '@/features/project';
import { useSession } from '@/lib/session';

import {
  buildDetailsFormValues,
  getDetailsChanges,
  validateDetailsForm,
  type DetailsFormValues,
} from '../services/detailsForm';

export interface DetailsEditor {
  form: FormikProps<DetailsFormValues>;
  isOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

/** Unsaved values outlast a dismissal of the sheet and return when it opens again. */
export function useDetailsEditor(project: Project): DetailsEditor {
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const form: FormikProps<DetailsFormValues> = useFormik({
    initialValues: buildDetailsFormValues(project),
    validate: validateDetailsForm,
    onSubmit: (values) => {
      const changes = getDetailsChanges(form.initialValues, values);
      if (Object.keys(changes).length > 0) {
        updateProjectDetails(session, { projectId: project.id, changes });
      }
      form.resetForm({ values });
      setIsOpen(false);
    },
  });

  function openSheet(): void {
    if (!form.dirty) {
      form.resetForm({ values: buildDetailsFormValues(project) });
    }
    setIsOpen(true);
  }

  return { form, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
