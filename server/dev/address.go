package main

import (
	"fmt"
	"net"

	"auxpopuli/server/internal/config"
)

// resolvePublicURL defaults to an address that a phone on the same network can reach.
func resolvePublicURL(configuredURL string, listenAddress *net.TCPAddr) (string, error) {
	if configuredURL != "" {
		return config.NormalizePublicURL(configuredURL)
	}
	if !listenAddress.IP.IsUnspecified() {
		return getLocalURL(listenAddress), nil
	}
	interfaceAddresses, err := net.InterfaceAddrs()
	if err != nil {
		return "", fmt.Errorf("list network addresses: %w; set PUBLIC_URL", err)
	}
	for _, interfaceAddress := range interfaceAddresses {
		if network, ok := interfaceAddress.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return formatURL(network.IP, listenAddress.Port), nil
		}
	}
	return getLocalURL(listenAddress), nil
}

// getLocalURL returns the URL at which a process on this machine reaches listenAddress.
func getLocalURL(listenAddress *net.TCPAddr) string {
	if listenAddress.IP.IsUnspecified() {
		return formatURL(net.IPv4(127, 0, 0, 1), listenAddress.Port)
	}
	return formatURL(listenAddress.IP, listenAddress.Port)
}

func formatURL(ip net.IP, port int) string {
	return "http://" + (&net.TCPAddr{IP: ip, Port: port}).String()
}
