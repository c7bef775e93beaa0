export default function WebViewMapHost() {
  return null;
}
