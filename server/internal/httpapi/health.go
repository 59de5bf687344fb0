package httpapi

import (
	"context"

	"auxpopuli/server/internal/protocol"
)

func (h *handlers) CheckHealth(context.Context, protocol.CheckHealthRequestObject) (protocol.CheckHealthResponseObject, error) {
	return protocol.CheckHealth200Response{}, nil
}

func (h *handlers) CheckReadiness(ctx context.Context, _ protocol.CheckReadinessRequestObject) (protocol.CheckReadinessResponseObject, error) {
	if err := h.PingDatabase(ctx); err != nil {
		return nil, err
	}
	return protocol.CheckReadiness200Response{}, nil
}
