package realtime

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type metrics struct {
	activeRooms        prometheus.Gauge
	connections        *prometheus.GaugeVec
	commands           *prometheus.CounterVec
	commitSeconds      prometheus.Histogram
	failedTransactions prometheus.Counter
	roomLoads          prometheus.Counter
}

func newMetrics(registerer prometheus.Registerer) *metrics {
	factory := promauto.With(registerer)
	return &metrics{
		activeRooms: factory.NewGauge(prometheus.GaugeOpts{
			Name: "auxpopuli_active_rooms",
			Help: "Rooms that have a goroutine on this instance.",
		}),
		connections: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "auxpopuli_connections",
			Help: "Authenticated WebSockets by role.",
		}, []string{"role"}),
		commands: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "auxpopuli_commands_total",
			Help: "Acknowledged commands by type and result, which is ok or an error code.",
		}, []string{"type", "result"}),
		commitSeconds: factory.NewHistogram(prometheus.HistogramOpts{
			Name:    "auxpopuli_commit_duration_seconds",
			Help:    "Duration of committed room transactions, the wait for the row lock included.",
			Buckets: prometheus.ExponentialBuckets(0.0005, 2, 14),
		}),
		failedTransactions: factory.NewCounter(prometheus.CounterOpts{
			Name: "auxpopuli_failed_transactions_total",
			Help: "Room transactions that ended with a storage error.",
		}),
		roomLoads: factory.NewCounter(prometheus.CounterOpts{
			Name: "auxpopuli_room_loads_total",
			Help: "Loads of a whole room: on activation, after a failure and after a lost notification.",
		}),
	}
}
