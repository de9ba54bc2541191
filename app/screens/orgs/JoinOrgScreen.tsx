import type { ReactElement } from 'react';
import { object, string } from 'yup';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { Introduction } from '@/src/components/Introduction';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { selectCurrentOrg } from '@/src/features/orgs/orgsSlice';
import { useTranslation } from '@/src/i18n';
import { useJoinOrgMutation } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';

const INVITE_CODE_LENGTH = 8;

function hasInviteCodeLength(text = ''): boolean {
  return text.normalize('NFKC').replace(/[^a-z0-9]/gi, '').length === INVITE_CODE_LENGTH;
}

export function JoinOrgScreen({
  route,
  navigation,
}: RootStackScreenProps<'JoinOrg'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const hasOrg = useAppSelector(selectCurrentOrg) !== undefined;
  const [joinOrg] = useJoinOrgMutation();
  const form = useForm({
    initialValues: { inviteCode: route.params?.inviteCode ?? '' },
    validationSchema: object({
      inviteCode: string().test('length', t('orgs.join.codeInvalid'), hasInviteCodeLength),
    }),
    async onSubmit(body) {
      const org = await joinOrg({ body }).unwrap();
      showToast(t('orgs.join.joined', { org: org.name }));
      // With a first org the navigator itself replaces this screen by the tabs.
      if (hasOrg) navigation.navigate('Tabs', { screen: 'collaboration' }, { pop: true });
    },
  });

  return (
    <FormScreen title={t('orgs.join.title')} form={form} submitLabel={t('orgs.join.submit')}>
      <Introduction icon="key" title={t('orgs.join.heading')} hint={t('orgs.join.hint')} />
      <TextField
        name="inviteCode"
        label={t('orgs.invite.code')}
        placeholder="XXXX XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitOnce}
      />
    </FormScreen>
  );
}
