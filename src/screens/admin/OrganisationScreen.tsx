import { useController, useForm, type Control } from 'react-hook-form';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  ControlledTextField,
  QueryView,
  Screen,
  ScreenScroll,
  SelectField,
  showToast,
  type Option,
} from '../../components/base';
import { NameField } from '../../components/people/AccountFields';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { UnsavedChangesGuard } from '../../components/status/UnsavedChangesGuard';
import { useOrganisationSettings, useSaveOrganisation } from '../../hooks/people/useOrganisation';
import type { Schemas } from '../../services/api/apiTypes';
import { validateEmail } from '../../utils/accountRules';
import { describeError } from '../../utils/describeError';
import { OrganisationLogoCard } from './OrganisationLogoCard';
import { styles } from './OrganisationScreen.styles';

type Details = Required<Schemas['OrganisationDetails']>;

const TITLE = 'Organisation';

interface RegionalFieldProps {
  control: Control<Details>;
  name: 'timeZone' | 'currency' | 'locale';
  label: string;
  hint: string;
  options: Option[];
}

function RegionalField({
  control,
  name,
  options,
  ...selectProps
}: RegionalFieldProps): React.JSX.Element {
  const { field } = useController({ control, name });
  // The lists have hundreds of options, so the current one comes first.
  const sortedOptions = [
    ...options.filter(option => option.value === field.value),
    ...options.filter(option => option.value !== field.value),
  ];
  // The server's command accepts values that are not among the choices, such as a zone's alias.
  return (
    <SelectField
      {...selectProps}
      options={sortedOptions}
      placeholder={field.value}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function OrganisationForm({
  organisation,
  choices,
}: {
  organisation: Schemas['Organisation'];
  choices: Schemas['RegionalChoices'];
}): React.JSX.Element {
  const save = useSaveOrganisation();
  const { control, handleSubmit, reset, formState } = useForm<Details>({
    defaultValues: organisation,
  });
  const submit = handleSubmit(details =>
    save.mutate(details, {
      onSuccess: () => {
        // Keeps what was typed while the request ran.
        reset(details, { keepValues: true });
        showToast('success', 'Organisation saved');
      },
    }),
  );

  return (
    <Screen
      title={TITLE}
      actions={<Button label="Save" isLoading={save.isPending} onPress={submit} />}
      banner={
        save.isError ? (
          <Banner tone="danger" title="Not saved." message={describeError(save.error)} />
        ) : (
          <OfflineBanner message="Saving needs a connection." />
        )
      }
    >
      <ScreenScroll isNarrow>
        <Card title="Details">
          <AppText color="muted">Your customers see these on PDFs and invoices.</AppText>
          <NameField
            control={control}
            name="name"
            label="Organisation name"
            autoComplete="organization"
          />
          <ControlledTextField
            control={control}
            name="address"
            label="Address"
            multiline
            maxLength={500}
          />
          <View style={styles.row}>
            <ControlledTextField
              control={control}
              name="phone"
              label="Phone"
              inputMode="tel"
              maxLength={50}
              style={styles.rowField}
            />
            <ControlledTextField
              control={control}
              name="email"
              rules={{ validate: email => email.trim() === '' || validateEmail(email) }}
              label="Contact email"
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={254}
              style={styles.rowField}
            />
          </View>
          <ControlledTextField
            control={control}
            name="taxNumber"
            label="Tax or VAT number"
            autoCapitalize="characters"
            maxLength={50}
          />
        </Card>
        <OrganisationLogoCard logoUpdatedAt={organisation.logoUpdatedAt} />
        <Card title="Region">
          <RegionalField
            control={control}
            name="timeZone"
            label="Time zone"
            hint="Times in documents and reports use this zone."
            options={choices.timeZones}
          />
          <RegionalField
            control={control}
            name="currency"
            label="Currency"
            hint="Changes the symbol beside amounts, on earlier forms too. Nothing is converted."
            options={choices.currencies}
          />
          <RegionalField
            control={control}
            name="locale"
            label="Date and number format"
            hint="How dates and numbers are written in documents."
            options={choices.locales}
          />
        </Card>
      </ScreenScroll>
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}

export function OrganisationScreen(): React.JSX.Element {
  const settingsQuery = useOrganisationSettings();
  return settingsQuery.data ? (
    <OrganisationForm {...settingsQuery.data} />
  ) : (
    <Screen title={TITLE}>
      <QueryView query={settingsQuery} skeleton="sheet">
        {() => null}
      </QueryView>
    </Screen>
  );
}
