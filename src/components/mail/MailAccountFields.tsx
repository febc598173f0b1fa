import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerFields } from '@/hooks/mail/useServerFields';
import type { MailAccountValues } from '@/services/mail/mail-account.schema';

import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { ProviderPicker } from './ProviderPicker';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

interface MailAccountFieldsProps {
  form: UseFormReturn<MailAccountValues>;
  hasStoredPassword: boolean;
}

export function MailAccountFields({ form, hasStoredPassword }: MailAccountFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { host, isPec, isTlsEnabled, setPec, requestTls, selectProvider } = useServerFields(form);
  const { field: autoImport } = useController({ control, name: 'isAutoImportEnabled' });
  const tlsWarning = isTlsEnabled ? undefined : t('mail.form.tlsOff');

  return (
    <>
      <ProviderPicker host={host} onSelect={selectProvider} />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="username"
        label={t('mail.form.username')}
        placeholder={t('mail.form.usernamePlaceholder')}
        keyboardType="email-address"
        autoComplete="username"
      />
      <FormTextField
        isPassword
        control={control}
        name="password"
        label={t('mail.form.password')}
        helper={t(hasStoredPassword ? 'mail.form.passwordKeptHint' : 'mail.form.passwordHint')}
        autoComplete="current-password"
      />

      <SectionHeader title={t('mail.form.serverSection')} />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="host"
        label={t('mail.form.host')}
        inputMode="url"
      />
      <View className="flex-row gap-3">
        <FormTextField
          isFlexible
          control={control}
          name="port"
          label={t('mail.form.port')}
          keyboardType="number-pad"
          maxLength={5}
        />
        <FormTextField
          {...VERBATIM_INPUT}
          isFlexible
          control={control}
          name="folder"
          label={t('mail.form.folder')}
        />
      </View>
      <ListGroup>
        <SwitchRow title={t('mail.form.isPec')} value={isPec} onChange={setPec} />
        <SwitchRow
          title={t('mail.form.tls')}
          subtitle={isPec ? t('mail.form.tlsRequired') : tlsWarning}
          isDisabled={isPec}
          value={isTlsEnabled}
          onChange={requestTls}
        />
      </ListGroup>

      <SectionHeader title={t('mail.form.optionsSection')} />
      <FormTextField
        control={control}
        name="label"
        label={t('mail.form.label')}
        placeholder={t('mail.form.labelPlaceholder')}
        maxLength={80}
      />
      <ListGroup>
        <SwitchRow
          title={t('mail.autoImport')}
          subtitle={t('mail.autoImportHint')}
          value={autoImport.value}
          onChange={autoImport.onChange}
        />
      </ListGroup>
    </>
  );
}
