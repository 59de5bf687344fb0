// Package protocol holds the wire types and HTTP handler interface generated from api/openapi.yaml.
package protocol

//go:generate go tool oapi-codegen -config ../../api/oapi-codegen.yaml ../../api/openapi.yaml
