import type { ReactElement } from 'react';
import { object, string } from 'yup';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { Introduction } from '@/src/components/Introduction';
import {
  formatServerAddress,
  parseServerAddress,
  requireTeamhallServer,
} from '@/src/features/session/serverAddress';
import { useSessionManager } from '@/src/features/session/useSessionManager';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';

export function ServerAddressScreen({
  navigation,
}: RootStackScreenProps<'ServerAddress'>): ReactElement {
  const { t } = useTranslation();
  const { device, session } = useServices();
  const sessionManager = useSessionManager();

  const form = useForm({
    initialValues: { address: formatServerAddress(session.serverUrl) },
    validationSchema: object({
      address: string().test(
        'url',
        t('auth.server.invalid'),
        (address = '') => parseServerAddress(address) !== null,
      ),
    }),
    async onSubmit({ address }) {
      const serverUrl = parseServerAddress(address);
      if (!serverUrl || serverUrl === session.serverUrl) return navigation.goBack();

      await requireTeamhallServer(device, serverUrl);
      await sessionManager.changeServer(serverUrl);
    },
  });

  return (
    <FormScreen title={t('auth.server.title')} form={form} submitLabel={t('auth.server.connect')}>
      <Introduction
        icon="server"
        title={t('auth.server.firstTitle')}
        hint={t('auth.server.hint')}
      />
      <TextField
        name="address"
        label={t('auth.server.address')}
        icon="globe-outline"
        placeholder="team.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitOnce}
      />
    </FormScreen>
  );
}
