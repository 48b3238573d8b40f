import { startApp } from "@/app/startApp";
import { defineUploadTask } from "@/device/backgroundTask";
import { createDevicePorts } from "@/device/devicePorts";
import { parseServerUrl } from "@/device/serverUrl";

const ports = createDevicePorts(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));
defineUploadTask(ports.uploadInBackground);
startApp(ports);
