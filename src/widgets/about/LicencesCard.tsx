import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import licences from '../../features/about/licences.json';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { CollapsibleSection } from '../../shared/ui/CollapsibleSection';

type LicenceDetailsProps = { licence: (typeof licences)[number] };

const LicenceDetails = ({ licence }: LicenceDetailsProps): ReactNode => (
  <CardSection style={styles.details}>
    {Object.entries(licence.copyrightByPackage).map(([name, copyright]) => (
      <View key={name} accessible>
        <AppText variant="label" weight="medium">
          {name}
        </AppText>
        {copyright !== '' && (
          <AppText variant="caption" color="muted">
            {copyright}
          </AppText>
        )}
      </View>
    ))}
    {licence.paragraphs.map((paragraph, index) => (
      <AppText key={index} variant="caption">
        {paragraph}
      </AppText>
    ))}
  </CardSection>
);

/** `npm run licences` generates licences.json. */
export const LicencesCard = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card unpadded caption={t('about.licences')}>
      {licences.map((licence, index) => (
        <Fragment key={licence.id}>
          {index > 0 && <Divider />}
          <CollapsibleSection title={licence.id}>
            <LicenceDetails licence={licence} />
          </CollapsibleSection>
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ details: { gap: 10, paddingBottom: 16 } });
