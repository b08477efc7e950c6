/** A validated QR payload. `url` is normalized and has no trailing slash. */
export type ConnectionCode = SocketConnectionCode | AiEngineConnectionCode;

export interface SocketConnectionCode {
  protocol: 'socket';
  url: string;
  token: string;
}

export interface AiEngineConnectionCode {
  protocol: 'aiEngine';
  url: string;
  pairingToken: string;
}
