import { startApp } from "@/app/startApp";
import { defineUploadTask } from "@/device/backgroundTask";
import { createDevicePorts } from "@/device/devicePorts";

// The entry of `npm run dev -- --lan`: the real device ports, with a plain HTTP server address.
const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL;
if (!serverUrl)
  throw new Error("EXPO_PUBLIC_DEV_SERVER_URL is not set. Run `npm run dev -- --lan`.");

const ports = createDevicePorts(serverUrl);
defineUploadTask(ports.uploadInBackground);
startApp(ports);
