export default function IframeMapHost() {
  return null;
}
