/** Any other type, such as a VPN, is `cellular` when it is metered and `wifi` otherwise. */
export type Connection = 'wifi' | 'cellular' | 'offline';
