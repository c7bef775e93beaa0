import LegalPage from '../../components/settings/LegalPage';

export default function TermsScreen() {
  return <LegalPage translationKey="settings.terms" />;
}
