import { useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import { AppText, Banner, Button, Card, ConfirmDialog, Icon } from '../../components/base';
import { colors } from '../../config/theme';
import {
  MAX_LOGO_MEGABYTES,
  useChooseLogo,
  useLogoUri,
  useRemoveLogo,
} from '../../hooks/people/useOrganisation';
import { describeError } from '../../utils/describeError';
import { styles } from './OrganisationScreen.styles';

const ERROR_TEXTS = {
  invalidImage: 'This file cannot be used. Choose a PNG or JPEG image of up to 25 megapixels.',
  bodyTooLarge: `This image is over ${MAX_LOGO_MEGABYTES} MB. Choose a smaller one.`,
};

export function OrganisationLogoCard({
  logoUpdatedAt,
}: {
  logoUpdatedAt: string | null;
}): React.JSX.Element {
  const logo = useLogoUri(logoUpdatedAt);
  const upload = useChooseLogo();
  const removal = useRemoveLogo();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasLogo = logoUpdatedAt !== null;

  function renderLogo(): React.JSX.Element {
    if (logo.data) {
      return (
        <Image
          role="img"
          aria-label="Your logo"
          source={{ uri: logo.data }}
          resizeMode="contain"
          style={styles.logo}
        />
      );
    }
    if (logo.isFetching) {
      return <ActivityIndicator aria-label="Loading logo" color={colors.primary} />;
    }
    return (
      <>
        <Icon name={hasLogo ? 'broken-image' : 'image'} color={colors.muted} />
        <AppText variant="caption" color="muted">
          {hasLogo ? 'Could not load' : 'No logo yet'}
        </AppText>
      </>
    );
  }

  return (
    <Card title="Logo">
      <View style={styles.logoRow}>
        <View style={[styles.logoFrame, !logo.data && styles.emptyLogoFrame]}>{renderLogo()}</View>
        <View style={styles.logoControls}>
          <AppText color="muted">
            Printed at the top of your PDFs and invoices. PNG or JPEG, up to {MAX_LOGO_MEGABYTES}{' '}
            MB.
          </AppText>
          <View style={styles.row}>
            <Button
              label={hasLogo ? 'Replace logo' : 'Upload logo'}
              variant="secondary"
              icon="upload"
              isLoading={upload.isPending}
              onPress={() => upload.mutate()}
            />
            {hasLogo && (
              <Button
                label="Remove"
                aria-label="Remove logo"
                variant="dangerOutline"
                onPress={() => setIsConfirmingRemoval(true)}
              />
            )}
          </View>
        </View>
      </View>
      {upload.isError && (
        <Banner tone="danger" isInline message={describeError(upload.error, ERROR_TEXTS)} />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Remove the logo?"
          message="New documents are made without it. Documents that already exist do not change."
          confirmLabel="Remove"
          isDestructive
          isLoading={removal.isPending}
          error={removal.error && describeError(removal.error)}
          onConfirm={() =>
            removal.mutate(undefined, { onSuccess: () => setIsConfirmingRemoval(false) })
          }
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}
