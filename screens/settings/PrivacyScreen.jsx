import LegalPage from '../../components/settings/LegalPage';

export default function PrivacyScreen() {
  return <LegalPage translationKey="settings.privacy" />;
}
