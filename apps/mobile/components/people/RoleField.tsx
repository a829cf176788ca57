import { grantableRoles } from '@ttpm/domain/permissions';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, type FieldProps } from '@/components/forms/Fields';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

/** Offers the roles that the user may give, each with a description of its access. */
export function RoleField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation(['people', 'common']);
  const options = grantableRoles(useWorkspace().role).map((role) => ({
    value: role,
    label: t(`common:values.role.${role}`),
    caption: t(`roleHints.${role}`),
  }));
  return <SelectField {...props} label={t('common:fields.role')} options={options} />;
}
