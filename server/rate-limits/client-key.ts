import type { IncomingMessage } from "node:http";
import type { Request } from "express";
import ipaddr from "ipaddr.js";

const IPV6_PREFIX_PART_COUNT = 4;

/** Identifies a client by its IPv4 address, or by its /64 prefix, all of which one IPv6 host controls. */
export function getClientKey({ ip = "" }: Pick<Request, "ip">): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(":")
    : address.toString();
}

/** An upgrade request bypasses Express, so this applies its `trust proxy` count. */
export function getUpgradeClientKey(
  { headers, socket }: IncomingMessage,
  trustedProxyCount: number,
): string {
  const forwarded = String(headers["x-forwarded-for"] ?? "").match(/[^ ,]+/g);
  const [ip] = [...(forwarded ?? []), socket.remoteAddress].slice(
    -1 - trustedProxyCount,
  );
  return getClientKey({ ip });
}
